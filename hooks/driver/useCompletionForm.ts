import omit from 'lodash/omit';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { pumpReadingSchema } from '@/domain/api/jobs';
import { EMPTY_COMPLETION_DRAFT, type CompletionDraft } from '@/domain/jobs/completionDraft';
import type { DriverJob } from '@/domain/jobs/driverJob';
import type { PumpReading } from '@/domain/jobs/outboxEntry';
import { useForm, type Form } from '@/hooks/useForm';

import { useDriverStores } from './useDriverStores';
import { useJobs } from './useJobs';

interface CompletionForm {
  form: Form<CompletionDraft>;
  removeDraft: () => void;
}

/** Starts from the job's stored draft, and stores every change. */
export function useCompletionForm(jobId: string, onValid: (reading: PumpReading) => void): CompletionForm {
  const { drafts } = useDriverStores();
  const form = useForm({
    schema: pumpReadingSchema,
    initialValues: drafts.getState()[jobId] ?? EMPTY_COMPLETION_DRAFT,
    onSubmit: async ({ deliveredLitres, meterReading }) => onValid({ deliveredLitres, meterReading }),
  });

  useEffect(() => {
    drafts.setState({ [jobId]: form.values });
  }, [drafts, jobId, form.values]);

  return { form, removeDraft: () => drafts.setState((state) => omit(state, jobId), true) };
}

/** The jobs whose litres were typed but never confirmed. */
export function useUnconfirmedFills(): DriverJob[] {
  const drafts = useStore(useDriverStores().drafts);
  return (useJobs().data ?? []).filter(
    (job) => drafts[job.id]?.deliveredLitres && job.status !== 'delivered' && job.status !== 'failed',
  );
}
