import type {ComponentType} from 'react';
import type {SectionName} from '../../../models/admin-navigation';
import type {IconName} from '../../components/Icon';
import {CatalogsSection} from '../catalogs/components/CatalogsSection';
import {CompanySection} from './company/CompanySection';
import {CustomersSection} from './customers/CustomersSection';
import {DeskSection} from './desk/DeskSection';
import {InventorySection} from './inventory/InventorySection';
import {LinesSection} from './lines/LinesSection';
import {PeopleSection} from './people/PeopleSection';
import {PricesSection} from './prices/PricesSection';
import {ProductsSection} from './products/ProductsSection';
import {PromotionsSection} from './promotions/PromotionsSection';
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
  {
    name: 'desk',
    group: 'selling',
    icon: 'inbox-arrow-down-outline',
    Content: DeskSection,
  },
  {
    name: 'customers',
    group: 'selling',
    icon: 'storefront-outline',
    Content: CustomersSection,
  },
  {name: 'lines', group: 'range', icon: 'shape-outline', Content: LinesSection},
  {
    name: 'products',
    group: 'range',
    icon: 'tag-multiple-outline',
    Content: ProductsSection,
  },
  {name: 'prices', group: 'range', icon: 'stairs-down', Content: PricesSection},
  {
    name: 'inventory',
    group: 'range',
    icon: 'warehouse',
    Content: InventorySection,
  },
  {
    name: 'promotions',
    group: 'range',
    icon: 'sale-outline',
    Content: PromotionsSection,
  },
  {
    name: 'catalogs',
    group: 'range',
    icon: 'book-open-page-variant-outline',
    Content: CatalogsSection,
  },
  {
    name: 'people',
    group: 'business',
    icon: 'account-group-outline',
    Content: PeopleSection,
  },
  {
    name: 'terms',
    group: 'business',
    icon: 'calendar-clock-outline',
    Content: TermsSection,
  },
  {name: 'company', group: 'business', icon: 'domain', Content: CompanySection},
];
