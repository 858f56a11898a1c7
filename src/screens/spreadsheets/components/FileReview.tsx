import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SheetKind} from '../../../../models/spreadsheets';
import {Button} from '../../../components/Button';
import {Divider} from '../../../components/Card';
import {FootBar} from '../../../components/FootBar';
import {Notice} from '../../../components/Notice';
import {Page, Panes} from '../../../components/Page';
import {Row} from '../../../components/Row';
import {Segments} from '../../../components/Segments';
import type {PickedFile} from '../../../device/exchange';
import {useLayout} from '../../../hooks/useLayout';
import {useImport} from '../hooks/useImport';
import {ColumnMatcher} from './ColumnMatcher';
import {ImportActions} from './ImportActions';
import {PassFailure} from './PassFailure';
import {PassProgress} from './PassProgress';
import {QuestionCard} from './QuestionCard';
import {Report} from './Report';

interface FileReviewProps {
  kind: SheetKind;
  file: PickedFile;
  onChangeFile: () => void;
}

const VIEWS = ['matched', 'preview'] as const;

/** A chosen file, from its columns and preview to the finished import. */
export function FileReview({
  kind,
  file,
  onChangeFile,
}: FileReviewProps): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const {pass, options, layout, questions, choose, confirm, stop} = useImport(
    kind,
    file,
  );
  const {isDryRun, report, failure} = pass;
  const [view, setView] = useState<(typeof VIEWS)[number]>('preview');

  const questionCards = (isDryRun ? questions : []).map(question => (
    <QuestionCard
      key={question.convention}
      question={question}
      answer={options[question.convention]}
      onAnswer={answer => choose({[question.convention]: answer})}
    />
  ));
  const outcome = report ? (
    <Report kind={kind} report={report} isDone={!isDryRun}>
      {questionCards}
      {!isDryRun && (
        <Notice
          accent="success"
          title={t('sheets.import.done')}
          details={
            report.problems.length > 0 ? [t('sheets.import.doneSkipped')] : []
          }
        />
      )}
    </Report>
  ) : (
    <Page>
      {questionCards}
      {!failure && <PassProgress pass={pass} />}
      {failure && failure.code !== 'ambiguous' && (
        <PassFailure
          failure={failure}
          isDryRun={isDryRun}
          onRetry={isDryRun ? () => choose({}) : confirm}
          onChangeFile={onChangeFile}
          onShowColumns={isWide ? undefined : () => setView('matched')}
        />
      )}
    </Page>
  );
  const matcher = isDryRun && layout && (
    <ColumnMatcher
      kind={kind}
      layout={layout}
      options={options}
      onChoose={choose}
    />
  );
  const showsMatcher = matcher && (isWide || view === 'matched');

  return (
    <>
      <Row
        icon="file-table-outline"
        title={file.name}
        detail={
          layout && t('sheets.import.headerRow', {row: layout.headerRow})
        }>
        {isDryRun && (
          <Button
            label={t('sheets.import.changeFile')}
            kind="tinted"
            isSmall
            onPress={onChangeFile}
          />
        )}
      </Row>
      {matcher && !isWide && (
        <View className="px-4 pb-3">
          <Segments
            label={t('sheets.import.view')}
            choices={VIEWS.map(value => ({
              value,
              label: t(`sheets.import.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      <Divider />
      <Panes
        fixed="start"
        width={380}
        start={showsMatcher && matcher}
        end={(isWide || !showsMatcher) && outcome}
      />
      <FootBar>
        <ImportActions
          pass={pass}
          onConfirm={confirm}
          onStop={stop}
          onChangeFile={onChangeFile}
        />
      </FootBar>
    </>
  );
}
