body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  background: #dde5ef;
  color: #1e293b;
  font:
    14px/20px Inter-Regular,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0b1624;
  border-radius: 36px;
  background: #0d3b66;
  box-shadow: 0 16px 40px #0d3b6640;
}
form {
  display: grid;
  gap: 12px;
  width: 280px;
  padding: 24px;
  border-radius: 16px;
  background: #fff;
}
h1 {
  margin: 0;
  font: 19px Montserrat-Bold;
}
p {
  margin: 0;
  color: #566579;
}
input {
  accent-color: #1a508c;
}
select,
button {
  width: 100%;
  padding: 10px;
  border: 1px solid #e2e8f0;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
}
button {
  border: 0;
  background: #e6eef7;
  color: #1a508c;
  font-family: Inter-SemiBold;
  cursor: pointer;
}
.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
#restart-app {
  grid-column: span 2;
}
#notifications {
  display: grid;
  gap: 8px;
}
@media (max-width: 500px) {
  iframe {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
