import {companySchema} from '../../../../models/company';

export const companyFormSchema = companySchema.omit({
  id: true,
  updatedAt: true,
});
