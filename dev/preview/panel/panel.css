body {
  background: #0c0c0c;
}

main {
  display: flex;
  align-items: flex-start;
  justify-content: safe center;
  gap: 40px;
  padding: 24px;
}

iframe {
  flex: none;
  border: 0;
  border-radius: 44px;
  background: #2b2b2b;
  box-shadow:
    0 0 0 8px #000,
    0 0 0 10px #3a3a3a;

  &[width='320'] {
    border-radius: 8px;
  }
}

aside {
  display: grid;
  flex: 0 1 840px;
  grid-template-columns: repeat(auto-fit, minmax(400px, 1fr));
  gap: 12px;

  header,
  section:first-of-type {
    grid-column: 1 / -1;
  }
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  color: #fff;
  font: 28px/40px PlusJakartaSans-Bold;
}

h2 {
  color: #fff;
  font: 16px/22px PlusJakartaSans-SemiBold;
}

p,
small,
.row > span {
  color: #b3b0a6;
}

.warning {
  color: #ff9466;
}

section {
  display: grid;
  align-content: start;
  gap: 10px;
  padding: 16px;
  border-radius: 12px;
  background: #222;
}

button,
input {
  box-sizing: border-box;
  min-height: 36px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: #333;
  color: inherit;
  font: 13px/18px PlusJakartaSans-Regular;
}

button {
  cursor: pointer;

  &:hover {
    filter: brightness(1.2);
  }
}

.row {
  display: flex;
  align-items: center;
  gap: 6px;

  > * {
    flex: 1;
  }

  > span {
    flex: 0 0 96px;
  }

  > input {
    width: 0;
  }
}

.choices {
  display: flex;
  padding: 3px;
  border-radius: 18px;
  background: #121212;

  button {
    flex: auto;
    min-height: 30px;
    padding: 0 8px;
    border-radius: 15px;
    background: none;
    color: #b3b0a6;
  }

  [aria-checked='true'] {
    background: #25c088;
    color: #06100a;
  }
}

.logins {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 6px;

  button {
    padding: 10px 12px;
    text-align: start;
  }

  small {
    display: block;
    font: 12px/16px PlusJakartaSans-Regular;
  }
}
