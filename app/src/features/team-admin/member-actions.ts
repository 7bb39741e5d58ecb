import type { Member, MemberChange } from '@leads/contract/team/routes';

export interface MemberAction {
  label: string;
  consequence: string;
  does: MemberChange | 'invite' | 'reset';
}

const actions = {
  promote: {
    label: 'Make admin',
    consequence: 'Admins see this list, and invite and deactivate members.',
    does: { isAdmin: true },
  },
  demote: {
    label: 'Remove as admin',
    consequence: 'They stay a member. A team always keeps one admin.',
    does: { isAdmin: false },
  },
  reset: {
    label: 'Reset password',
    consequence:
      'The link goes to them by mail if it can. If you are shown it instead, they and the other admins see when it is used.',
    does: 'reset',
  },
  invite: {
    label: 'Renew invitation',
    consequence: 'Makes a new link. The last one stops working.',
    does: 'invite',
  },
  withdraw: {
    label: 'Withdraw invitation',
    consequence: 'Frees the seat. The link stops working.',
    does: { isDeactivated: true },
  },
  deactivate: {
    label: 'Deactivate',
    consequence: 'Frees the seat and ends their access at once. Their notes and follows are kept.',
    does: { isDeactivated: true },
  },
  reactivate: {
    label: 'Reactivate',
    consequence: 'Takes a free seat, and gives back their role, notes and follows.',
    does: { isDeactivated: false },
  },
} satisfies Record<string, MemberAction>;

export function actionsFor({ status, isAdmin, usesSingleSignOn }: Member): MemberAction[] {
  const role = isAdmin ? actions.demote : actions.promote;
  switch (status) {
    case 'active':
      return [role, ...(usesSingleSignOn ? [] : [actions.reset]), actions.deactivate];
    case 'invited':
      return [role, actions.invite, actions.withdraw];
    case 'deactivated':
      return [actions.reactivate];
  }
}
