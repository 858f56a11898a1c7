.column {
  display: grid;
  gap: 16px;
  max-width: 1180px;
  margin: 0 auto;
  padding: 20px 16px;
}
header {
  background: var(--primaryFill);
  color: var(--onFill);
  font-size: 1.0625rem;
  font-weight: 800;
  letter-spacing: 1px;
  text-transform: uppercase;
}
header .column {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 64px;
  padding-block: 10px;
}
.logo {
  flex: none;
  height: 44px;
  padding: 4px;
  border-radius: 12px;
  background: var(--card);
}
.logo .picture {
  width: auto;
  min-width: 36px;
  max-width: 120px;
  border-radius: 8px;
}
.message {
  padding: 14px 16px;
  border-top-left-radius: 4px;
}
.message figcaption {
  margin-top: 6px;
  color: var(--ink-primary);
  font-weight: 700;
}
.promotion {
  display: flex;
  gap: 16px;
  align-items: center;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--tint-primary);
}
.promotion .total {
  flex: none;
  color: var(--ink-primary);
  font-size: 1.5rem;
}
.promotion p {
  color: var(--soft);
  font-size: 0.8125rem;
}
nav {
  position: sticky;
  top: 8px;
  z-index: 2;
  display: flex;
  padding: 4px;
}
nav::before {
  position: absolute;
  inset: -8px -16px;
  z-index: -1;
  background: var(--page);
  content: '';
}
nav::after {
  position: absolute;
  inset: 0;
  z-index: -1;
  border-radius: 16px;
  background: var(--chip);
  content: '';
}
nav button {
  flex: 1;
  min-height: 44px;
  border-radius: 12px;
  color: var(--soft);
  font-size: 0.875rem;
  font-weight: 700;
}
nav [aria-pressed='true'] {
  background: var(--primaryFill);
  color: var(--onFill);
}
.search {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: var(--muted);
}
.search:focus-within {
  outline: 2px solid var(--ink-primary);
}
.search input {
  flex: 1;
  height: 46px;
  outline: 0;
  color: var(--text);
}
.pill {
  position: fixed;
  inset: auto 0 16px;
  z-index: 3;
  display: flex;
  gap: 12px;
  align-items: center;
  width: min(100% - 32px, 420px);
  min-height: 60px;
  margin: 0 auto;
  padding: 6px 24px;
  border-radius: 28px;
  background: var(--primaryFill);
  box-shadow: var(--shadow);
  color: var(--onFill);
  font-weight: 700;
  line-height: 1.3;
  text-align: left;
}
.pill span {
  flex: 1;
}
.pill small {
  color: inherit;
}
.pill strong {
  font-size: 1.3125rem;
  font-weight: 900;
}
footer.column {
  gap: 0;
  justify-items: center;
  padding-block: 0 104px;
  overflow-anchor: none;
  text-align: center;
}
footer a {
  padding: 12px;
  color: var(--ink-primary);
  font-weight: 700;
}
