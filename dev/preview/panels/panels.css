.panels {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: none;
  flex-direction: column;
  gap: 12px;
  padding: 20px 16px;
  overflow-y: auto;
  background: #e2e8f0;

  &[data-open='true'] {
    display: flex;
  }
  h1,
  h2,
  p {
    margin: 0;
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 20px;
  }
  h2 {
    font-size: 14px;
  }
  small {
    display: block;
    font-weight: 400;
  }
  small,
  .muted {
    color: #55657b;
  }
  code {
    overflow-wrap: anywhere;
  }
  iframe {
    width: 100%;
    height: 560px;
    border: 0;
    border-radius: 12px;
  }
  button,
  select,
  textarea,
  input:not([type='checkbox']) {
    box-sizing: border-box;
    min-height: 38px;
    padding: 8px 12px;
    border: 1px solid #cbd5e1;
    border-radius: 10px;
    background: #fff;
    color: inherit;
    font-size: 13px;
  }
  input:not([type='checkbox']) {
    flex: 1;
    min-width: 0;
  }
  input[type='checkbox'] {
    width: 20px;
    height: 20px;
  }
  button {
    font-weight: 600;
    cursor: pointer;
  }
  button:hover,
  button[aria-pressed='true'] {
    border-color: #2563eb;
    background: #eff6ff;
  }
  button.primary,
  button[aria-selected='true'] {
    border-color: #1e3a8a;
    background: #1e3a8a;
    color: #fff;
  }
  .card,
  .stack {
    display: flex;
    flex-direction: column;
    gap: 8px;
  }
  .card {
    padding: 16px;
    border-radius: 16px;
    background: #fff;
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
  .options,
  .tabs {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  .options > *,
  .tabs > * {
    flex: 1 1 auto;
  }
  .list-button {
    text-align: left;
  }
  .entry {
    padding-top: 12px;
    border-top: 1px solid #e2e8f0;
  }
  .tag {
    padding: 2px 10px;
    border-radius: 99px;
    background: #e2e8f0;
    font-size: 12px;
    font-weight: 600;
  }
  .tag[data-state='sent'] {
    background: #fee2e2;
    color: #b91c1c;
  }
  .tag[data-state='acknowledged'] {
    background: #dcfce7;
    color: #166534;
  }
}

@media (min-width: 900px) {
  .panels {
    left: max(454px, 50% - 68px);
    display: flex;
    max-width: 540px;
    background: none;
  }
  .panels-close {
    display: none;
  }
}
