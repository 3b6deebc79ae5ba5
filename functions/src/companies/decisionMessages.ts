import type { Company } from '@/domain/model/carPark';
import type { PushMessage } from '@/domain/model/user';
import { formatStaffInvitation } from '@/domain/staffInvitation';

import { renderMail, type MailContent } from '../mail/mailTemplate';

export function buildDecisionNotification({ name, status, rejectionReason }: Company): PushMessage {
  return status === 'approved'
    ? {
        title: 'Your workplace is approved',
        body: `Staff of ${name} can now order fuel at work.`,
        orderId: null,
      }
    : { title: 'We couldn’t approve your workplace', body: `${name}: ${rejectionReason}`, orderId: null };
}

function renderApprovalMail({ name, carParkAddress }: Company): MailContent {
  return renderMail({
    subject: `${name} is approved for Brimful`,
    heading: 'Your workplace is approved',
    paragraphs: [
      `We now deliver to ${name} at ${carParkAddress}.`,
      'Here’s an invitation to share with your staff:',
    ],
    callout: { text: formatStaffInvitation(name), isCode: false },
  });
}

function renderRejectionMail({ name, carParkAddress, rejectionReason }: Company): MailContent {
  return renderMail({
    subject: `About your Brimful registration for ${name}`,
    heading: 'We couldn’t approve your workplace',
    paragraphs: [
      `Thanks for registering ${name}. We can’t deliver to ${carParkAddress} for now.`,
      `Reason: ${rejectionReason}`,
      'If that changes, you’re welcome to register again in the app.',
    ],
  });
}

export function renderDecisionMail(company: Company): MailContent {
  return company.status === 'approved' ? renderApprovalMail(company) : renderRejectionMail(company);
}
