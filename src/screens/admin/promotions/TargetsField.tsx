import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Chips} from '../../../components/Chips';
import {
  FieldButton,
  FieldFrame,
  type FieldProps,
} from '../../../components/fields/FieldFrame';
import {PickerSheet, type PickerSource} from '../../../components/PickerSheet';
import {useSelection} from '../../../hooks/useSelection';
import {FilterChip, type Grouping} from '../components/FilterChip';

interface TargetsFieldProps<Item> extends FieldProps<string[]> {
  entity: 'products' | 'customers';
  source: PickerSource<Item>;
  grouping: Grouping<Item>;
  /** What choosing none means. */
  placeholder: string;
}

function TargetsSheet<Item extends {id: string}>({
  label,
  value,
  onChange,
  source,
  grouping,
}: TargetsFieldProps<Item>): ReactElement {
  const {t} = useTranslation();
  const selection = useSelection(value);
  const [groupId, setGroupId] = useState<string>();
  // The selection as it was when asked for, so that a row stays in view once it is unticked.
  const [reviewed, setReviewed] = useState<ReadonlySet<string>>();
  const items = useMemo(
    () =>
      source.items.filter(
        item =>
          (!groupId || grouping.groupIdOf(item) === groupId) &&
          (!reviewed || reviewed.has(item.id)),
      ),
    [source.items, grouping, groupId, reviewed],
  );
  const finish = (): void => onChange([...selection.ids]);

  const renderFooter = (found: readonly Item[]): ReactElement => (
    <>
      <Button
        label={t(
          selection.hasAll(found) ? 'admin.unselectFound' : 'admin.selectFound',
          {count: found.length},
        )}
        kind="tinted"
        grow
        disabled={found.length === 0}
        onPress={() => selection.toggle(found)}
      />
      <Button label={t('common.done')} grow onPress={finish} />
    </>
  );
  return (
    <PickerSheet
      {...source}
      title={label}
      items={items}
      tickedIds={selection.ids}
      filters={
        <Chips
          label={t('admin.filter')}
          choices={[
            {value: false, label: t('common.all')},
            {
              value: true,
              label: t('admin.selected', {count: selection.ids.size}),
            },
          ]}
          value={reviewed !== undefined}
          onChange={isReviewing =>
            setReviewed(isReviewing ? selection.ids : undefined)
          }>
          <FilterChip
            grouping={grouping}
            groupId={groupId}
            onChange={setGroupId}
          />
        </Chips>
      }
      footer={renderFooter}
      onPick={item => selection.toggle([item])}
      onClose={finish}
    />
  );
}

/** Many records by their ids: ticked one by one, or a whole group or search result at once. */
export function TargetsField<Item extends {id: string}>(
  props: TargetsFieldProps<Item>,
): ReactElement {
  const {label, error, value, onChange, entity, placeholder} = props;
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const count = value.length;
  return (
    <FieldFrame label={label} error={error}>
      <FieldButton
        label={label}
        value={count > 0 ? t(`admin.counts.${entity}`, {count}) : undefined}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <TargetsSheet
          {...props}
          onChange={ids => {
            setOpen(false);
            onChange(ids);
          }}
        />
      )}
    </FieldFrame>
  );
}
