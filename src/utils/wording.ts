import type {z} from 'zod';
import {i18n} from '../locales';
import {validation} from '../locales/en/validation';
import {failureOf} from '../services/failure';

const isIn = <Known extends object>(
  known: Known,
  key: unknown,
): key is keyof Known => typeof key === 'string' && key in known;

/** What to say beside a field that a schema refused. */
export function wordIssue(issue: z.core.$ZodIssue): string {
  const {t} = i18n;
  if ((issue.input ?? '') === '') {
    return t('validation.required');
  }
  const rule =
    issue.code === 'custom'
      ? issue.params?.rule
      : 'format' in issue && issue.format;
  if (isIn(validation.rules, rule)) {
    return t(`validation.rules.${rule}`);
  }
  switch (issue.code) {
    case 'too_small':
      return isIn(validation.tooSmall, issue.origin)
        ? t(`validation.tooSmall.${issue.origin}`, {limit: issue.minimum})
        : issue.message;
    case 'too_big':
      return isIn(validation.tooBig, issue.origin)
        ? t(`validation.tooBig.${issue.origin}`, {limit: issue.maximum})
        : issue.message;
    case 'invalid_type':
      return t('validation.rules.safeint');
    default:
      return issue.message;
  }
}

/** What to tell the user about anything that was thrown. */
export function wordFailure(error: unknown): string {
  const {code, message} = failureOf(error);
  return isIn(validation.failures, code)
    ? i18n.t(`validation.failures.${code}`)
    : message;
}
