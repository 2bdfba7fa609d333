.panel {
  display: flex;
  flex: 0 0 clamp(340px, 36vw, 400px);
  flex-direction: column;
  height: min(864px, 100% + 20px);
  overflow: clip;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 12px 40px rgb(15 25 50 / 8%);

  textarea {
    padding: 9px 12px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--background);
    color: inherit;
    font: 12.5px/1.5 'JetBrainsMono-Regular', monospace;
    font-variant-ligatures: none;
    word-break: break-all;
    resize: none;
    scrollbar-width: thin;
    &::placeholder {
      color: var(--muted);
    }
  }
}

.hint,
.panel-header p,
.app-controls p,
.segmented > span {
  color: var(--muted);
  font-size: 12.5px;
}

.panel-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 20px;
  border-bottom: 1px solid var(--border);
  .app-icon {
    width: 42px;
  }
  h1 {
    font: 19px/1.25 'Inter-Bold';
    letter-spacing: -0.3px;
  }
}

.panel-closer {
  display: none;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  margin-left: auto;
  border-radius: 50%;
  background: var(--inset);
  font-size: 20px;
}

.panel-sections {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: thin;
  scrollbar-color: var(--border) transparent;
}

.section {
  & + & {
    border-top: 1px solid var(--border);
  }
  summary {
    display: flex;
    align-items: center;
    gap: 10px;
    height: 44px;
    padding: 0 20px;
    outline-offset: -3px;
    user-select: none;
    > :first-child {
      color: var(--primary);
      font-size: 18px;
    }
    > :last-child {
      color: var(--muted);
      transition: rotate 150ms;
    }
    .hint {
      margin-left: auto;
    }
  }
  h2 {
    font: 14px 'Inter-SemiBold';
  }
  &:not([open]) summary:hover {
    background: var(--background);
  }
  &[open] summary > :last-child {
    rotate: 180deg;
  }
}

.section-body {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 0 20px 14px;
}

.button-row {
  display: flex;
  gap: 8px;
  .button {
    flex: 1 1 auto;
  }
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 10px;
  border-radius: 12px;
  background: var(--inset);
  font: 13.5px 'Inter-SemiBold';
  &:enabled:hover {
    background: var(--border);
  }
  &:disabled {
    opacity: 0.45;
    cursor: default;
  }
  &.primary {
    flex-grow: 4;
    background: var(--primary);
    color: var(--on-primary);
    transition: box-shadow 200ms;
    &:hover {
      background: color-mix(in srgb, var(--primary) 88%, var(--text));
    }
  }
  .icon {
    font-size: 16px;
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  button {
    flex: 1 1 auto;
    height: 30px;
    padding: 0 9px;
    border: 1px solid var(--border);
    border-radius: 15px;
    font: 12.5px 'Inter-Medium';
    &:hover {
      border-color: var(--primary);
      color: var(--primary);
    }
  }
}

.sample-grid {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 8px;
  > * {
    display: grid;
    gap: 4px;
    border-radius: 10px;
    font: 11.5px 'Inter-Medium';
    text-align: center;
    white-space: nowrap;
  }
  > :hover .sample-image {
    border-color: var(--primary);
    box-shadow: 0 0 0 1px var(--primary);
  }
  label .sample-image {
    display: grid;
    place-items: center;
    border: 1px dashed var(--primary);
    color: var(--primary);
    font-size: 24px;
  }
}

.sample-image {
  width: 100%;
  height: 60px;
  border: 1px solid var(--border);
  border-radius: 10px;
  object-fit: cover;
  object-position: top;
}

.segments {
  display: flex;
  margin-top: 6px;
  padding: 3px;
  border-radius: 11px;
  background: var(--inset);
  label {
    display: grid;
    flex: 1;
    place-items: center;
    height: 34px;
    border-radius: 8px;
    font: 13px 'Inter-Medium';
    &:has(:checked) {
      background: var(--raised);
      box-shadow: 0 1px 3px rgb(0 0 0 / 16%);
    }
  }
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
  outline: none;
  input {
    width: 42px;
    height: 26px;
    margin: 0;
    padding: 3px;
    border-radius: 13px;
    background: color-mix(in srgb, var(--muted) 55%, transparent);
    appearance: none;
    &::before {
      content: '';
      display: block;
      width: 20px;
      height: 20px;
      border-radius: 50%;
      background: #ffffff;
      transition: translate 150ms;
    }
    &:checked {
      background: var(--primary);
      &::before {
        translate: 16px;
      }
    }
  }
}

.photo-list {
  max-height: 240px;
  overflow-y: auto;
  scrollbar-width: thin;
  li {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  img {
    width: 32px;
    height: 36px;
    border: 1px solid var(--border);
    border-radius: 6px;
    object-fit: cover;
    object-position: top;
  }
  span:not(.icon) {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  button {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    color: var(--danger);
    font-size: 18px;
    outline-offset: -3px;
  }
}

.app-controls {
  display: grid;
  gap: 8px;
  padding: 10px 20px 16px;
  border-top: 1px solid var(--border);
  &[data-highlighted='true'] {
    p {
      color: var(--primary);
      font-family: 'Inter-SemiBold';
    }
    .primary {
      box-shadow: 0 0 0 4px color-mix(in srgb, var(--primary) 30%, transparent);
    }
  }
}

@media (max-width: 759px) {
  .panel {
    position: absolute;
    inset: 0;
    height: auto;
    border: 0;
    border-radius: 0;
    animation: slide-up 200ms ease-out;
    &[data-open='false'] {
      display: none;
    }
  }
  .panel-closer {
    display: grid;
  }
}
