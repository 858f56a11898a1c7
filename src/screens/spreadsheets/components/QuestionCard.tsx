import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportQuestion} from '../../../../models/spreadsheets';
import {Chip} from '../../../components/Chips';
import {Notice} from '../../../components/Notice';
import {formatDay} from '../../../utils/format';
import {toTyped} from '../../../utils/typed-numbers';

interface QuestionCardProps {
  question: ImportQuestion;
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

/** Asks which of two things a cell means. */
export function QuestionCard({
  question,
  answer,
  onAnswer,
}: QuestionCardProps): ReactElement {
  const {t} = useTranslation();
  const {convention, row, heading, cell, readings} = question;
  const title = t('sheets.import.question', {cell});

  function word(value: string): string {
    if (convention === 'dateOrder') {
      return formatDay(value);
    }
    const kind = value.includes('.') ? 'decimal' : 'thousands';
    return convention === 'decimalMark'
      ? t(`sheets.import.${kind}`, {number: toTyped(value)})
      : toTyped(value);
  }

  return (
    <Notice
      accent={answer ? 'primary' : 'warning'}
      icon="help-circle-outline"
      title={title}
      details={[t('sheets.import.questionPlace', {row, heading})]}>
      <View
        role="radiogroup"
        aria-label={title}
        className="flex-row flex-wrap gap-2 pt-1">
        {readings.map(reading => (
          <Chip
            key={reading.answer}
            role="radio"
            label={word(reading.value)}
            isChosen={reading.answer === answer}
            onPress={() => onAnswer(reading.answer)}
          />
        ))}
      </View>
    </Notice>
  );
}
