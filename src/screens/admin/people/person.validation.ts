import {userSchema} from '../../../../models/user';
import {isManager} from '../../../../rules/access';
import {i18n} from '../../../locales';

export const personFormSchema = userSchema.pick({
  name: true,
  email: true,
  role: true,
});

export const lastManagerFormSchema = personFormSchema.refine(isManager, {
  path: ['role'],
  error: () => i18n.t('admin.people.lastManager'),
});
