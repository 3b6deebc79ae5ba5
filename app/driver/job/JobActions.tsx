import { useEffect, useState, type ReactElement } from 'react';

import { Button, ConfirmSheet, ErrorBanner } from '@/components/ui/primitives';
import type { DriverJob } from '@/domain/jobs/driverJob';
import { getNextStep } from '@/domain/jobs/nextStep';
import type { ActionRequest } from '@/domain/jobs/outboxEntry';
import { formatWindow } from '@/domain/time';
import { useJobs } from '@/hooks/driver/useJobs';
import { useActionRecorder } from '@/hooks/driver/useOutbox';

import { useDriverNavigation } from '../routes';

/** Each step's button replaces the previous one, so a double tap would otherwise take two steps. */
const DOUBLE_TAP_INTERVAL_MS = 400;

const STEP_BUTTONS = {
  start: { label: 'Start', icon: 'navigate', singleJobLabel: 'Start only this car' },
  arrive: { label: 'Arrived', icon: 'flag', singleJobLabel: 'Arrived at only this car' },
  complete: { label: 'Complete', icon: 'water', singleJobLabel: null },
} as const;

interface JobActionsProps {
  job: DriverJob;
  isOnSite: boolean;
  now: number;
}

export function JobActions({ job, isOnSite, now }: JobActionsProps): ReactElement {
  const navigation = useDriverNavigation();
  const step = getNextStep(useJobs().data ?? [], job, isOnSite);
  const { label, icon, singleJobLabel } = STEP_BUTTONS[step.type];
  const [earlyRequests, setEarlyRequests] = useState<ActionRequest[] | null>(null);
  const [isDebouncing, setIsDebouncing] = useState(false);
  const { recordActions, saveError } = useActionRecorder();

  useEffect(() => {
    if (!isDebouncing) return;
    const timer = setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing]);

  function takeStep(requests: ActionRequest[]): void {
    setEarlyRequests(null);
    recordActions(requests, () => {
      if (step.type === 'complete') navigation.navigate('Complete', { jobId: job.id });
      else setIsDebouncing(true);
    });
  }

  function requestStep(requests: ActionRequest[]): void {
    if (job.status === 'assigned' && now < job.windowStart) setEarlyRequests(requests);
    else takeStep(requests);
  }

  return (
    <>
      <ErrorBanner error={saveError} />
      {step.jobCount > 1 && singleJobLabel !== null && (
        <Button
          label={singleJobLabel}
          variant="ghost"
          size="small"
          isDisabled={isDebouncing}
          onPress={() => requestStep(step.requests.filter((request) => request.job.id === job.id))}
        />
      )}
      <Button
        label={label}
        detail={step.jobCount > 1 ? `All ${step.jobCount} cars in this car park` : undefined}
        icon={icon}
        size="large"
        isDisabled={isDebouncing}
        onPress={() => requestStep(step.requests)}
      />
      <ConfirmSheet
        isOpen={earlyRequests !== null}
        title="Start before the window?"
        message={`The window is ${formatWindow(job, now)}. The car may not be there yet, and we’ll tell the customer you’re on the way.`}
        confirmLabel="Start early"
        onConfirm={() => takeStep(earlyRequests ?? [])}
        onClose={() => setEarlyRequests(null)}
      />
    </>
  );
}
