import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { Services } from '@/functions/src/core/services';
import { createSmtpMail } from '@/functions/src/mail/smtpMail';

import { createLocalPayments } from './localPayments';
import { createLocalStoreReceipts } from './localStoreReceipts';

interface DevServicesOptions extends Pick<Services, 'clock' | 'logger'> {
  projectId: string;
  settings: Record<string, string | undefined>;
}

export function createDevServices({ projectId, settings, clock, logger }: DevServicesOptions): Services {
  function requireSetting(name: string): string {
    const value = settings[name];
    if (!value) throw new Error(`The setting ${name} is missing`);
    return value;
  }

  // Without `serviceAccountId`, signing a custom token asks the metadata server for one.
  const app = initializeApp(
    { projectId, serviceAccountId: `dev@${projectId}.iam.gserviceaccount.com` },
    randomUUID(),
  );
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    clock,
    logger,
    mail: createSmtpMail(requireSetting('SMTP_URL'), requireSetting('MAIL_FROM')),
    payments: createLocalPayments(db, clock),
    storeReceipts: createLocalStoreReceipts(db, clock),
    pushSender: {
      // The app's local Push reads the notification inbox, so there is nothing to transmit.
      async send(tokens, { orderId }) {
        logger.info('Push sent', { orderId, deviceCount: tokens.length });
      },
    },
    priceFeedUrl: requireSetting('PRICE_FEED_URL'),
    ownerEmail: requireSetting('OWNER_EMAIL'),
  };
}
