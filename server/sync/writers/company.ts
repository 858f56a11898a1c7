import {forbidden} from '../../refusal';
import {type EntityWriter, plainWriter} from './entity-writer';

export const companyWriter: EntityWriter<'company'> = {
  ...plainWriter('company'),
  async checkDelete() {
    throw forbidden('The company cannot be deleted.');
  },
};
