html {
  --inset-top: 47px;
  --inset-bottom: 24px;
  background: #2b2b2b;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* react-native-svg never mirrors a text anchor. */
svg {
  direction: ltr;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  gap: 4px;
  height: var(--inset-top);
  padding-inline: 32px 25px;
  color: #fff;
  font: 15px PlusJakartaSans-SemiBold;
  pointer-events: none;

  time {
    flex: 1;
  }

  svg {
    width: 17px;
    fill: currentColor;
  }
}

.home-indicator {
  position: fixed;
  inset: auto 33% 7px;
  z-index: 10000;
  height: 5px;
  border-radius: 3px;
  background: #ffffff80;
  pointer-events: none;
}

.notifications {
  position: fixed;
  inset: var(--inset-top) 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.notification {
  display: grid;
  grid-template-columns: 1fr auto;
  border-radius: 20px;
  background: #484848;
  box-shadow: 0 8px 24px #0008;

  button {
    padding: 12px 16px;
    border: 0;
    background: none;
    font: inherit;
    text-align: start;
    overflow-wrap: anywhere;
    cursor: pointer;
  }

  strong {
    display: block;
    font-family: PlusJakartaSans-SemiBold;
  }
}

@media (max-height: 700px) {
  html {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .status-bar {
    padding-inline: 8px;
    font-size: 12px;
  }

  .home-indicator {
    display: none;
  }
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* Leaflet raises every svg in the map, which would cover the icon of a pin. */
.leaflet-map-pane .leaflet-marker-pane svg {
  z-index: auto;
}
