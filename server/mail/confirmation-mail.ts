import type {Company} from '../../models/company';
import type {Order} from '../../models/order';
import type {User} from '../../models/user';
import {formatDay, formatMoney} from '../../rules/format';
import {depositDue} from '../../rules/pricing';
import {orderPdfs} from '../documents/order-pdfs';
import {readCompany, readOne} from '../records/read-one';
import type {Services} from '../services';
import {fromLetter, type Letter} from './letter';
import type {QueuedMail} from './mail-queue';
import {type Mail, Undeliverable} from './mailer';

function letterFor(order: Order, company: Company, rep: User): Letter {
  const deposit = depositDue(order.total, order.terms);
  const facts = {
    'PO number': order.poNumber,
    'Ship date': order.shipDate && formatDay(order.shipDate),
    Terms: order.terms?.label,
    Total: formatMoney(order.total, company.currency),
    'Deposit due': deposit && formatMoney(deposit, company.currency),
  };
  return {
    companyName: company.name,
    author: rep,
    title: `${order.type === 'quote' ? 'Quote' : 'Order'} ${order.number}`,
    paragraphs: [
      order.type === 'quote'
        ? `The quote for ${order.customerName} is attached.`
        : `Thank you for your order for ${order.customerName}. A copy is attached.`,
    ],
    facts: Object.entries(facts).flatMap(([label, value]) =>
      value ? [{label, value}] : [],
    ),
    footnote: `Tax and freight are not included. Reply to this email to reach ${rep.name}.`,
  };
}

export async function confirmationMail(
  services: Services,
  {recordId, contactId}: QueuedMail,
): Promise<Mail> {
  const {order, contact, rep, company} = await services.records.read(
    async snapshot => {
      const stored = await readOne(snapshot, 'orders', recordId);
      return {
        order: stored,
        contact: await readOne(snapshot, 'contacts', contactId),
        rep: await readOne(snapshot, 'users', stored?.repId),
        company: await readCompany(snapshot),
      };
    },
  );
  if (!order || !rep || contact?.customerId !== order.customerId) {
    throw new Undeliverable('The contact is no longer one of this customer’s.');
  }
  if (!contact.email) {
    throw new Undeliverable('The contact has no email address.');
  }
  return {
    to: {name: contact.name, address: contact.email},
    ...fromLetter(letterFor(order, company, rep)),
    files: await orderPdfs(services, order),
  };
}
