import type { Job } from '../jobs/job';
import { sendMail, type Letter } from '../mail/send';
import { linkKinds, linkPath, type LinkPurpose } from './link-kinds';

interface Details {
  displayName: string;
  teamName: string;
  url: string;
}

const wordings: Record<LinkPurpose, (details: Details) => Omit<Letter, 'to'>> = {
  invitation: ({ displayName, teamName, url }) => ({
    subject: `Join ${teamName} on Project Leads`,
    paragraphs: [
      `Hello ${displayName},`,
      `You have a seat on Project Leads with ${teamName}. Choose a password to begin:`,
      url,
      `The link works once, within ${linkKinds.invitation.hours / 24} days.`,
    ],
  }),
  reset: ({ displayName, url }) => ({
    subject: 'Reset your Project Leads password',
    paragraphs: [
      `Hello ${displayName},`,
      'Choose a new password here:',
      url,
      `The link works once, within ${linkKinds.reset.hours} hours, and signs you out on your other devices.`,
      'If you did not ask for it, do nothing: your password stays as it is.',
    ],
  }),
};

export const linkMailJob: Job<{ linkId: string }> = {
  name: 'mail-password-link',
  concurrency: 2,
  retries: 12,
  async run(context, { linkId }) {
    const { db, clock, settings } = context;
    const link = await db
      .selectFrom('passwordLinks as links')
      .innerJoin('users', 'users.id', 'userId')
      .innerJoin('teams', 'teams.id', 'teamId')
      .select(['links.id', 'purpose', 'email', 'displayName', 'teams.name as teamName'])
      .where('links.id', '=', linkId)
      .where('isMailed', '=', false)
      .where('expiresAt', '>', clock.now().toISOString())
      .executeTakeFirst();
    if (!link) return;
    if (!settings.mail) throw new Error('This process has no SMTP_URL');

    const url = settings.publicUrl + linkPath(context, link);
    await sendMail(settings.mail, { to: link.email, ...wordings[link.purpose]({ ...link, url }) });
    await db
      .updateTable('passwordLinks')
      .set({ isMailed: true })
      .where('id', '=', linkId)
      .execute();
  },
};
