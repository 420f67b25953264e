import type { ChoiceOption } from '../../shared/components/choice-field';
import type { SentInvite } from './invite-queries';

type InviteRole = SentInvite['role'];

export const OPTION_BY_ROLE: Record<InviteRole, ChoiceOption<InviteRole>> = {
  viewer: {
    value: 'viewer',
    label: 'View only',
    description: 'Can read, share and leave tributes',
    icon: 'show',
  },
  editor: {
    value: 'editor',
    label: 'Editor',
    description: 'Can also edit, add photos and review tributes',
    icon: 'edit',
  },
};
