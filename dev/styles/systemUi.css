.scrim {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  background: rgb(0 0 0 / 42%);
  animation: fade-in 150ms;
}

.system-dialog {
  outline: none;
  font-size: 16px;
  h2 {
    font: 17px/1.3 'Inter-SemiBold';
  }
}

.system-alert {
  width: 280px;
  padding-top: 20px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--inset);
  text-align: center;
  h2,
  p {
    padding: 0 18px;
  }
  p {
    margin: 6px 0 18px;
    font-size: 13px;
  }
}

.alert-buttons {
  display: flex;
  gap: 1px;
  padding-top: 1px;
  background: color-mix(in srgb, var(--text) 16%, transparent);
  &.stacked {
    flex-direction: column;
  }
  button {
    flex: 1 1 44px;
    min-height: 44px;
    background: var(--inset);
    color: var(--primary);
    font-family: 'Inter-Medium';
    outline-offset: -3px;
  }
  .destructive {
    color: var(--danger);
  }
}

.system-sheet {
  display: flex;
  flex-direction: column;
  align-self: flex-end;
  width: 100%;
  max-width: 540px;
  max-height: 90%;
  padding: 8px 16px 44px;
  border-radius: 20px 20px 0 0;
  background: var(--background);
  animation: slide-up 200ms ease-out;
}

.system-screen {
  width: 100%;
  height: 100%;
  padding: 47px 16px 34px;
  overflow-y: auto;
  background: var(--background);
}

.system-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  button {
    display: flex;
    align-items: center;
    justify-self: start;
    min-width: 44px;
    height: 44px;
    color: var(--primary);
  }
  h2 + button {
    justify-self: end;
    font-family: 'Inter-SemiBold';
  }
  .icon {
    font-size: 22px;
  }
}

.system-caption {
  margin-bottom: 14px;
  color: var(--muted);
  font-size: 13px;
  text-align: center;
}

.system-list {
  border-radius: 12px;
  background: var(--card);
  > * {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
    height: 48px;
    padding: 0 16px;
  }
  > * + * {
    border-top: 1px solid var(--border);
  }
  label:has(:checked)::after {
    content: '';
    width: 6px;
    height: 13px;
    margin: -4px 4px 0;
    border: solid var(--primary);
    border-width: 0 2px 2px 0;
    rotate: 45deg;
    pointer-events: none;
  }
}

.radio-group.list > span {
  display: block;
  margin: 24px 16px 8px;
  color: var(--muted);
  font-size: 13px;
}

.settings-heading {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin-top: 12px;
  padding: 20px;
  border-radius: 12px;
  background: var(--card);
  font: 20px 'Inter-Bold';
}

.picker-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  grid-auto-rows: 150px;
  gap: 6px;
  min-height: 200px;
  overflow-y: auto;
  label {
    position: relative;
  }
  img {
    width: 100%;
    height: 100%;
    border: 1px solid var(--border);
    border-radius: 8px;
    object-fit: cover;
    object-position: top;
  }
  input {
    position: absolute;
    right: 6px;
    bottom: 6px;
    width: 22px;
    height: 22px;
    accent-color: var(--primary);
  }
}

.share-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 0 16px;
  border-bottom: 1px solid var(--border);
  > .icon {
    padding: 11px;
    border-radius: 10px;
    background: var(--card);
    font-size: 22px;
  }
  p {
    flex: 1;
    overflow: hidden;
    font: 14px 'Inter-Medium';
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  button {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: 50%;
    background: var(--inset);
    font-size: 20px;
  }
}

.share-targets {
  display: flex;
  gap: 24px;
  padding: 20px 4px;
  button {
    display: grid;
    justify-items: center;
    gap: 6px;
    font-size: 12px;
  }
}

.notice {
  position: absolute;
  inset: 52px 10px auto;
  display: flex;
  align-items: center;
  gap: 12px;
  max-width: 420px;
  margin: auto;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 10px 34px rgb(0 0 0 / 28%);
  animation: fade-in 150ms;
  pointer-events: none;
  .icon {
    padding: 9px;
    border-radius: 10px;
    background: var(--primary);
    color: var(--on-primary);
    font-size: 20px;
  }
  strong {
    font-family: 'Inter-SemiBold';
  }
  p {
    display: -webkit-box;
    overflow: hidden;
    color: var(--muted);
    font-size: 13px;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}
