.phone {
  position: relative;
  min-width: 0;
  max-height: 100%;
  overflow: clip;
  border-radius: 48px;
  background: var(--background);
  color: var(--text);
  box-shadow: 0 0 0 9px #0b0d12, 0 0 0 11px var(--bezel-edge),
    0 30px 70px 6px rgb(15 25 50 / 30%);

  &:not([data-size='phone']) {
    border-radius: 20px;
    .status-bar {
      padding: 0 16px;
      font-size: 12px;
    }
    .camera-island {
      display: none;
    }
  }
}

.app-window {
  position: absolute;
  inset: 0;
  display: flex;
  isolation: isolate;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 3px 28px 0 46px;
  font: 16px 'Inter-SemiBold';
  pointer-events: none;
  user-select: none;
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 5px;
  :last-child {
    font-size: 1.5em;
  }
}

.camera-island,
.panel-opener {
  position: absolute;
  left: 50%;
  translate: -50%;
}

.camera-island {
  width: 112px;
  height: 30px;
  border-radius: 15px;
  background: #000000;
}

.panel-opener {
  display: none;
  height: 44px;
  pointer-events: auto;
  > span {
    display: flex;
    align-items: center;
    gap: 6px;
    padding: 7px 14px;
    border-radius: 15px;
    background: var(--text);
    color: var(--background);
    font-size: 13px;
  }
}

.home-bar {
  position: absolute;
  bottom: 8px;
  left: 50%;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  translate: -50%;
  pointer-events: none;
}

.home-screen {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: flex-start;
  gap: 28px;
  padding: 76px 32px;
  background: var(--wallpaper);
  transition: opacity 200ms, visibility 200ms;

  &[data-visible='false'] {
    visibility: hidden;
    opacity: 0;
  }
  button {
    display: grid;
    justify-items: center;
    gap: 6px;
    font: 12px 'Inter-Medium';
  }
  .app-icon {
    box-shadow: 0 4px 14px rgb(15 25 50 / 20%);
  }
  .settings-icon {
    background: linear-gradient(#a3aab6, #6c7482);
    font-size: 44px;
  }
}

@media (max-width: 759px) {
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
  .status-bar {
    padding: 3px 16px 0 24px;
  }
  .camera-island {
    display: none;
  }
  .panel-opener {
    display: block;
  }
}
