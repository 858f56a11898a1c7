import type {ComponentType} from 'react';
import type {SectionName} from '../../../models/admin-navigation';
import type {IconName} from '../../components/Icon';
import {LinesSection} from './lines/LinesSection';
import {TermsSection} from './terms/TermsSection';

export const SECTION_GROUPS = ['selling', 'range', 'business'] as const;

export interface ConsoleSection {
  name: SectionName;
  group: (typeof SECTION_GROUPS)[number];
  icon: IconName;
  Content: ComponentType;
}

/** The console's menu, in its order. */
export const SECTIONS: readonly ConsoleSection[] = [
  {name: 'lines', group: 'range', icon: 'shape-outline', Content: LinesSection},
  {
    name: 'terms',
    group: 'business',
    icon: 'calendar-clock-outline',
    Content: TermsSection,
  },
];
