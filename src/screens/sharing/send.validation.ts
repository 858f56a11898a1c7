import {z} from 'zod';
import {shareContentSchema} from '../../../models/share';
import {isOpenTo} from '../../../rules/promotions';
import type {RootState} from '../../../store';
import {selectRecord} from '../../features/records/records.selectors';
import {i18n} from '../../locales';

export const CHANNELS = ['email', 'link'] as const;
export type Channel = (typeof CHANNELS)[number];

const fieldsSchema = shareContentSchema.extend({channel: z.enum(CHANNELS)});
export type SendValues = z.infer<typeof fieldsSchema>;

export const sendFormSchema = (
  getState: () => RootState,
): z.ZodType<SendValues> =>
  fieldsSchema.superRefine((values, context) => {
    const state = getState();
    const contact = selectRecord(state, 'contacts', values.contactId);
    const catalog = selectRecord(state, 'catalogs', values.catalogId);
    const promotion = selectRecord(state, 'promotions', values.promotionId);
    const refuse = (field: keyof SendValues, message: string): void =>
      context.addIssue({code: 'custom', path: [field], message});

    if (values.channel === 'email' && !contact?.email) {
      refuse('contactId', i18n.t('sharing.noAddress'));
    }
    if (!catalog?.active && !promotion) {
      refuse('catalogId', i18n.t('sharing.nothingChosen'));
    }
    if (promotion && !isOpenTo(promotion, values.customerId)) {
      refuse('promotionId', i18n.t('sharing.notTheirPromotion'));
    }
  });

export const messageFormSchema = shareContentSchema.pick({message: true});
