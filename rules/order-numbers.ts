import {type Company, QUOTE_PREFIX} from '../models/company';
import type {Order, OrderType} from '../models/order';

export const formatOrderNumber = (
  company: Company,
  type: OrderType,
  serial: number,
): string =>
  (type === 'quote' ? QUOTE_PREFIX : company.orderPrefix) +
  String(serial).padStart(5, '0');

/** What an order is called until it has a number. It still finds the order later. */
export const shortReference = (orderId: string): string =>
  `#${orderId.slice(0, 6).toUpperCase()}`;

export const orderLabel = (order: Pick<Order, 'id' | 'number'>): string =>
  order.number ?? shortReference(order.id);
