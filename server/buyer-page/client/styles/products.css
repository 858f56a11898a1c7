.picture {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.placeholder {
  display: grid;
  place-items: center;
  color: var(--outline);
}

.pages {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
  gap: 16px;
  align-items: start;
  justify-items: center;
}
.page {
  width: 100%;
  max-width: 760px;
  overflow: hidden;
  isolation: isolate;
  border-radius: 24px;
}
.page-head {
  display: flex;
  align-items: center;
  padding: 4px 10px 4px 18px;
  color: var(--ink-primary);
}
.page-head .label {
  flex: 1;
  margin: 0;
}
.frame {
  position: relative;
  overflow: hidden;
  outline-offset: -3px;
  background: var(--raised);
}
.zoomed {
  overflow: auto;
}
.frame > div {
  position: absolute;
  overflow: hidden;
}
.hotspot {
  position: absolute;
  min-width: 24px;
  min-height: 24px;
  border-radius: 10px;
}
.hotspot:hover,
.hotspot:focus-visible {
  background: var(--tint-primary);
  box-shadow: inset 0 0 0 2px var(--primary);
}
.pin {
  position: absolute;
  top: 4px;
  right: 4px;
  display: grid;
  place-items: center;
  min-width: 28px;
  height: 28px;
  border: 2px solid var(--onFill);
  border-radius: 14px;
  background: var(--primaryFill);
  color: var(--onFill);
  font-size: 12px;
  font-weight: 800;
  white-space: nowrap;
}
.pin .icon {
  width: 16px;
  height: 16px;
}
.pin.chosen {
  padding: 0 6px;
  background: var(--ink-success);
}

.product {
  display: grid;
  grid-template-columns: 84px 1fr;
  gap: 6px 12px;
  padding: 12px;
}
.page .product,
.card > .product + .product {
  border-top: 1px solid var(--divider);
}
.thumb {
  overflow: hidden;
  aspect-ratio: 1;
  border-radius: 12px;
  background: var(--raised);
}
.thumb .picture {
  object-fit: cover;
}
.product .thumb {
  grid-row: span 2;
  width: 100%;
}
.product-text {
  position: relative;
  min-height: 44px;
}
.product-name {
  font-weight: 700;
  text-align: left;
}
.product-name::after {
  position: absolute;
  inset: 0;
  content: '';
}
main .thumb {
  cursor: pointer;
}
.buy {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
  align-items: center;
  align-self: end;
}
.price {
  flex: 1;
  min-width: min-content;
  font-size: 1.0625rem;
  font-weight: 800;
  line-height: 1.25;
  overflow-wrap: normal;
}
.price small {
  font-size: 0.75rem;
}
.note {
  order: 1;
  width: 100%;
  color: var(--ink-warning);
  font-size: 0.8125rem;
}
.note:not(:empty) {
  margin-top: 6px;
}
.stepper {
  display: flex;
  border-radius: 14px;
  background: var(--tint-primary);
  color: var(--ink-primary);
}
.stepper input {
  width: 3rem;
  border-radius: 8px;
  font-weight: 800;
  text-align: center;
}
.stepper.filled {
  background: var(--primaryFill);
  color: var(--onFill);
}
.stepper.filled :focus-visible {
  outline-color: var(--onFill);
  outline-offset: -5px;
}
@supports (field-sizing: content) {
  .stepper input {
    width: auto;
    min-width: 44px;
    max-width: 5rem;
    field-sizing: content;
  }
}

.product-grid {
  display: grid;
  gap: 8px;
}
.product-grid .product {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
@media (min-width: 600px) {
  .product-grid {
    grid-template-columns: repeat(auto-fill, minmax(250px, 1fr));
    gap: 12px;
  }
  .product-grid .product {
    grid-template: auto 1fr auto / 1fr;
  }
  .product-grid .thumb {
    grid-row: auto;
  }
}
