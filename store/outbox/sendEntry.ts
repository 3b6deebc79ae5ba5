import type { OutboxEntry } from '@/domain/jobs/outboxEntry';
import type { RefusalCode } from '@/domain/refusal';
import type { CallOperation } from '@/lib/backend/types';
import { isRefusal } from '@/lib/errors';
import type { PhotoService } from '@/lib/services/device';

export interface Transport {
  call: CallOperation;
  photos: Pick<PhotoService, 'readBase64' | 'deletePhoto'>;
}

export type SendOutcome = Pick<OutboxEntry, 'state' | 'message'>;

/** These depend on the session or the server's state and not on the input, so a retry can succeed. */
const TEMPORARY_REFUSAL_CODES: RefusalCode[] = [
  'unauthenticated',
  'forbidden',
  'updateRequired',
  'rateLimited',
  'providerMissing',
  'providerUnavailable',
  'paymentPending',
];

const SENT: SendOutcome = { state: 'sent', message: null };

async function callServer({ call, photos }: Transport, entry: OutboxEntry): Promise<SendOutcome> {
  const { action, jobId: orderId } = entry;
  const input = { actionId: entry.id, orderId, occurredAt: entry.occurredAt };
  switch (action.type) {
    case 'start':
      await call('startJob', input);
      return SENT;
    case 'arrive':
      await call('arriveAtJob', input);
      return SENT;
    case 'fail':
      await call('failJob', { ...input, failureType: action.failureType, reason: action.reason });
      return SENT;
    case 'cancel':
      await call('cancelJob', { ...input, reason: action.reason });
      return SENT;
    case 'complete': {
      const { deliveredLitres, meterReading } = action;
      const hasPhoto = action.photoFileName !== null;
      const result = await call('completeJob', { ...input, deliveredLitres, meterReading, hasPhoto });
      return result.outcome === 'conflict' ? { state: 'conflict', message: result.message } : SENT;
    }
    case 'photo': {
      const jpegBase64 = await photos.readBase64(action.fileName);
      if (jpegBase64 === null) return { state: 'refused', message: 'The photo is no longer on this phone.' };
      await call('uploadJobPhoto', { actionId: action.completionId, orderId, jpegBase64 });
      return SENT;
    }
  }
}

/** Resolves to null unless the server gave a definite answer. The entry must then be sent again. */
export async function sendEntry(transport: Transport, entry: OutboxEntry): Promise<SendOutcome | null> {
  try {
    return await callServer(transport, entry);
  } catch (error) {
    const isDefinite = isRefusal(error) && !TEMPORARY_REFUSAL_CODES.includes(error.code);
    return isDefinite ? { state: 'refused', message: error.message } : null;
  }
}
