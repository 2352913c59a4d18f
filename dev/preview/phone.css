/* react-native-web mounts each Modal in its own child of <body>, which gets the phone's bounds. */
.phone,
body > div:not(#preview) {
  position: fixed;
  inset: 0;
  overflow: hidden;
  transform: translateZ(0);
}
body > div:not(#preview):empty {
  display: none;
}
.phone-screen,
.phone-launcher {
  position: absolute;
  inset: 0;
  isolation: isolate;
}
.phone-launcher {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  gap: 12px;
  padding: 64px 16px 48px;
  background: linear-gradient(160deg, #1e3a8a, #0f172a);
  color: #fff;
  text-align: center;
}
.phone-launcher > button {
  padding: 14px;
  border: 0;
  border-radius: 14px;
  background: #ffffff29;
  color: inherit;
  font-size: 15px;
  font-weight: 600;
  cursor: pointer;
}
.phone-island {
  position: absolute;
  top: 8px;
  left: 50%;
  min-width: 112px;
  height: 30px;
  padding: 0 14px;
  border: 0;
  border-radius: 15px;
  background: #000;
  color: #cbd5e1;
  font-size: 11px;
  font-weight: 600;
  white-space: nowrap;
  transform: translateX(-50%);
  cursor: pointer;
}
.phone-island[data-highlighted='true'] {
  background: #fbbf24;
  color: #0f172a;
  font-size: 12px;
}
.phone-island.mail-banner {
  top: 5px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: calc(100% - 48px);
  height: 36px;
  border-radius: 18px;
  background: #fff;
  box-shadow: 0 1px 4px #0f172a59;
  color: #0f172a;
  font-size: 12px;
}
.mail-banner span {
  overflow: hidden;
  text-overflow: ellipsis;
}
.mail-banner strong {
  font-size: 17px;
  letter-spacing: 1px;
}

@media (min-width: 900px) {
  .phone,
  body > div:not(#preview) {
    inset: 0 auto 0 max(32px, 50% - 490px);
    width: 390px;
    height: min(844px, 100% - 40px);
    margin-block: auto;
    border-radius: 44px;
  }
  .phone {
    box-shadow:
      0 0 0 10px #0b1220,
      0 24px 60px #0f172a59;
  }
}

/* A Modal focuses its first control on opening. A phone draws no ring for that. */
body:not(.keyboard-navigation) > div:not(#preview) :focus-visible {
  outline: none;
}
