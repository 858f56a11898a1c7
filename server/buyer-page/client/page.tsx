/** @jsxImportSource preact */
import {render} from 'preact';
import type {Offer} from '../../../models/offer';
import {Basket} from './basket';
import {Shop} from './Shop';
import './styles/base.css';
import './styles/shop.css';
import './styles/products.css';
import './styles/sheets.css';

const root = document.getElementById('root');
const json = document.getElementById('offer')?.textContent;
if (root && json) {
  const offer = JSON.parse(json) as Offer;
  render(<Shop firstOffer={offer} basket={new Basket(offer.shareId)} />, root);
}
