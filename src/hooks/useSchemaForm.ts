import {toNestErrors} from '@hookform/resolvers';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';
import {wordFailure, wordIssue} from '../utils/wording';

export interface SchemaForm<Values extends FieldValues> {
  methods: UseFormReturn<Values>;
  control: UseFormReturn<Values>['control'];
  /** Validates, then saves. What is typed stays if either fails. */
  submit: () => Promise<void>;
  /** Why saving failed. */
  failure: string | undefined;
}

const resolverFor =
  <Values extends FieldValues>(schema: z.ZodType<Values>): Resolver<Values> =>
  (values, _context, options) => {
    const parsed = schema.safeParse(values, {reportInput: true});
    if (parsed.success) {
      return {values: parsed.data, errors: {}};
    }
    const errors: Record<string, FieldError> = {};
    for (const issue of parsed.error.issues) {
      errors[issue.path.join('.')] ??= {
        type: issue.code,
        message: wordIssue(issue),
      };
    }
    return {values: {}, errors: toNestErrors(errors, options)};
  };

/** A form that is checked by the schema that the server uses. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: DefaultValues<Values>,
  save: (values: Values) => Promise<void> | void,
): SchemaForm<Values> {
  const methods = useForm<Values>({
    defaultValues,
    resolver: resolverFor(schema),
  });
  const {errors, isSubmitting} = methods.formState;
  const validateAndSave = methods.handleSubmit(async values => {
    try {
      await save(values);
    } catch (error) {
      methods.setError('root', {message: wordFailure(error)});
    }
  });
  return {
    methods,
    control: methods.control,
    submit: async () => (isSubmitting ? undefined : validateAndSave()),
    failure: errors.root?.message,
  };
}
