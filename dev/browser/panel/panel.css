.panel {
  overflow-y: auto;
  border-left: 1px solid var(--outline);
  background: var(--panel);
  scrollbar-width: thin;
  user-select: text;

  > * {
    padding: 16px 20px;
  }
  > section {
    display: grid;
    grid-template-columns: 100%;
    gap: 8px;
    border-top: 1px solid var(--outline);
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    flex: 1;
    font: 20px SpaceGrotesk-Bold;
    color: #fff;
  }
  h2 {
    font: 14px Inter-Bold;
    color: #fff;
  }
  [role='alert'] {
    color: var(--error);
  }
}

:where(#desk) :is(button, select, input) {
  box-sizing: border-box;
  min-height: 32px;
  padding: 0 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--tile);
  color: inherit;
  font: inherit;

  &:focus-visible {
    outline: 2px solid var(--ember);
    outline-offset: 1px;
  }
}

:where(#desk) button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  white-space: nowrap;
  cursor: pointer;

  &:hover:enabled {
    background: var(--raised);
  }
  &:disabled {
    opacity: 0.4;
    cursor: default;
  }
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.stretch {
  gap: 4px;

  > * {
    flex: auto;
  }
}

.field {
  display: grid;
  grid-template-columns: 72px 1fr;
  align-items: center;
}

.hint {
  color: var(--muted);
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}

.segmented {
  display: flex;
  gap: 2px;
  padding: 2px;
  border-radius: 10px;
  background: var(--tile);

  button {
    flex: 1;
    border-color: transparent;
  }
  button[aria-pressed='true']:enabled {
    border-color: rgb(255 122 61 / 50%);
    background: rgb(255 122 61 / 15%);
    color: #ff9a66;
  }
}
