import {contactSchema} from '../../../models/customer';

export const contactFormSchema = contactSchema.pick({
  name: true,
  role: true,
  email: true,
  phone: true,
});
