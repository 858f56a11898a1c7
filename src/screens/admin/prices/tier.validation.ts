import {priceTierSchema} from '../../../../models/product';

export const tierFormSchema = priceTierSchema.omit({id: true, updatedAt: true});
