import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DEFAULT_LINE,
  type ImportOptions,
  NEEDED_COLUMNS,
  SHEET_COLUMNS,
  type SheetKind,
  type SheetLayout,
} from '../../../../models/spreadsheets';
import {distinct} from '../../../../rules/collections';
import type {Choice} from '../../../components/Chips';
import {SelectField} from '../../../components/fields/SelectField';
import {Page} from '../../../components/Page';
import {selectLinesByName} from '../../../features/products/products.selectors';
import {useAppSelector} from '../../../hooks/useStore';

interface ColumnMatcherProps {
  kind: SheetKind;
  layout: SheetLayout;
  options: ImportOptions;
  onChoose: (options: ImportOptions) => void;
}

const asChoice = (name: string): Choice<string> => ({value: name, label: name});

/** Which of the file's columns holds each of ours. */
export function ColumnMatcher({
  kind,
  layout,
  options,
  onChoose,
}: ColumnMatcherProps): ReactElement {
  const {t} = useTranslation();
  const lineNames = distinct(
    useAppSelector(selectLinesByName).map(line => line.name),
  );
  const columns = options.columns ?? layout.columns;
  const headings = layout.headings.map(({name}) => asChoice(name));
  return (
    <Page>
      {layout.sheets.length > 1 && (
        <SelectField
          label={t('sheets.import.sheet')}
          choices={layout.sheets.map(asChoice)}
          value={options.sheet ?? layout.sheet}
          onChange={sheet => onChoose({sheet})}
        />
      )}
      {SHEET_COLUMNS[kind].map(column => {
        const heading = layout.headings.find(it => it.name === columns[column]);
        const isMissing = !heading && NEEDED_COLUMNS[kind].includes(column);
        return (
          <Fragment key={column}>
            <SelectField
              label={t(`sheets.columns.${column}`)}
              hint={
                heading?.sample
                  ? t('sheets.import.sample', {sample: heading.sample})
                  : undefined
              }
              error={isMissing ? t('sheets.import.needed') : undefined}
              choices={headings}
              noneLabel={t('sheets.import.unmatched')}
              value={heading?.name}
              onChange={name =>
                onChoose({columns: {...columns, [column]: name}})
              }
            />
            {column === 'line' && (
              <SelectField
                label={t('sheets.import.defaultLine')}
                choices={lineNames
                  .filter(name => name !== DEFAULT_LINE)
                  .map(asChoice)}
                noneLabel={DEFAULT_LINE}
                value={options.defaultLine}
                onChange={defaultLine => onChoose({defaultLine})}
              />
            )}
          </Fragment>
        );
      })}
    </Page>
  );
}
