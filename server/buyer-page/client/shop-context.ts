import {createContext} from 'preact';
import {useContext, useLayoutEffect, useState} from 'preact/hooks';
import type {Offer, OfferProduct} from '../../../models/offer';
import type {Basket, BasketContent} from './basket';

export interface ShopValue {
  offer: Offer;
  products: ReadonlyMap<string, OfferProduct>;
  basket: Basket;
  money: (decimal: string) => string;
  openProduct: (product: OfferProduct) => void;
  replaceOffer: (offer: Offer) => void;
}

export const ShopContext = createContext({} as ShopValue);

export const useShop = (): ShopValue => useContext(ShopContext);

/** Draws again only when the chosen part of the basket changes. */
export function useBasket<Part>(pick: (content: BasketContent) => Part): Part {
  const {basket} = useShop();
  const part = pick(basket.content);
  const [, show] = useState(part);
  useLayoutEffect(() => basket.watch(() => show(pick(basket.content))));
  return part;
}

export const useQuantity = ({id}: OfferProduct): number =>
  useBasket(({rows}) => rows[id]?.qty ?? 0);
