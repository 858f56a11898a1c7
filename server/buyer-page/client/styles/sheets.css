dialog {
  width: 100%;
  max-width: none;
  max-height: calc(100% - 24px);
  margin: auto auto 0;
  border: 0;
  border-radius: 30px 30px 0 0;
  background: var(--page);
  color: inherit;
}
dialog[open] {
  display: flex;
  flex-direction: column;
}
dialog::backdrop {
  background: var(--scrim);
}
body:has(dialog[open]) {
  overflow: hidden;
}
@media (min-width: 600px) {
  dialog {
    width: 560px;
    max-height: calc(100% - 48px);
    margin: auto;
    border-radius: 30px;
  }
}
.sheet-head {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 12px 12px 12px 20px;
}
.sheet-head h2 {
  flex: 1;
  font-size: 1.3125rem;
  font-weight: 900;
  line-height: 1.25;
}
.sheet-body,
.sheet-body fieldset,
.sheet-foot {
  display: grid;
  grid-auto-rows: max-content;
  gap: 12px;
}
.sheet-body {
  padding: 0 16px 16px;
  overflow-y: auto;
  outline-offset: -3px;
  overscroll-behavior: contain;
}
.sheet-foot {
  padding: 12px 16px 16px;
  border-top: 1px solid var(--divider);
  background: var(--card);
}
.sheet-foot .buy .button {
  min-height: 44px;
  border-radius: 14px;
  background: var(--chip);
  color: var(--text);
}
.photo {
  height: min(100vw - 32px, 44vh);
  overflow: hidden;
  border-radius: 16px;
  background: var(--raised);
}
.thumbs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.thumbs .thumb {
  width: 56px;
  height: 56px;
}
.thumbs [aria-pressed='true'] {
  box-shadow: 0 0 0 2px var(--primary);
}
video {
  width: 100%;
  border-radius: 16px;
}
.figures div,
.sum {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  align-items: center;
  justify-content: space-between;
}
.figures div {
  padding: 10px 16px;
}
.figures div + div {
  border-top: 1px solid var(--divider);
}
.figures dd {
  font-weight: 700;
}
.saving {
  color: var(--ink-success);
}
textarea {
  display: block;
  width: 100%;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  resize: vertical;
}
