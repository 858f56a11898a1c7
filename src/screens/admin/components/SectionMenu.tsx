import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SectionName} from '../../../../models/admin-navigation';
import {RowGroup, Section} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {SECTION_GROUPS, SECTIONS} from '../sections';
import {UndecidedBadge} from './UndecidedBadge';

export function SectionMenu({
  onOpen,
}: {
  onOpen: (name: SectionName) => void;
}): ReactElement[] {
  const {t} = useTranslation();
  return SECTION_GROUPS.map(group => (
    <Section key={group} title={t(`admin.groups.${group}`)}>
      <RowGroup>
        {SECTIONS.filter(section => section.group === group).map(
          ({name, icon}) => (
            <Row
              key={name}
              icon={icon}
              title={t(`admin.${name}.title`)}
              detail={t(`admin.${name}.about`)}
              onPress={() => onOpen(name)}>
              {name === 'desk' && <UndecidedBadge />}
            </Row>
          ),
        )}
      </RowGroup>
    </Section>
  ));
}
