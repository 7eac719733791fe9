[hidden],
.problem:empty,
.hint:empty {
  display: none !important;
}
main {
  max-width: 56rem;
  padding-top: 20px;
}
header {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-bottom: 16px;
}
header img {
  width: 40px;
  height: 40px;
}
h1,
h2 {
  margin: 0;
}
h2 {
  font-size: 1.125rem;
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
.hint a {
  display: inline;
  padding: 0;
}
::placeholder {
  color: var(--quiet);
}

.card {
  margin-bottom: 16px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  color: inherit;
  box-shadow: 0 2px 8px rgb(0 0 0 / 5%);
}
.row,
#sales li {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
}
.quiet {
  flex: none;
  width: auto;
  min-height: 44px;
  margin: 0;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: none;
  color: var(--accent-text);
  font-weight: 600;
}
.wide {
  width: 100%;
  margin-top: 12px;
}
small {
  display: block;
  color: var(--quiet);
  font-weight: 400;
}

#result {
  color: var(--quiet);
  text-align: center;
  scroll-margin: 16px;
}
#result[data-tone] {
  margin-bottom: 16px;
  padding: 20px;
  border: 2px solid;
  border-radius: 20px;
}
#result[data-tone='good'] {
  color: var(--good);
}
#result[data-tone='warning'] {
  color: var(--warning);
}
#result[data-tone='bad'] {
  color: var(--bad);
}
#result-title {
  display: block;
  font-size: 2.25rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
#result-detail {
  color: var(--text);
  font-size: 1.125rem;
}

#amount {
  font-size: 1.5rem;
  font-weight: 700;
}
#amount,
#net,
#sales,
#samples {
  font-variant-numeric: tabular-nums;
}
#sales {
  margin: 0;
  padding: 0;
  list-style: none;
}
#sales li {
  padding: 10px 0;
  border-top: 1px solid var(--border);
  font-weight: 600;
}
#samples {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(15rem, 100%), 1fr));
  gap: 8px;
  margin-top: 12px;
}
#samples button {
  padding: 8px;
  user-select: text;
}
dialog.card {
  width: min(24rem, 100% - 40px);
  margin: auto;
}
dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

@media (min-width: 48rem) {
  #till {
    display: grid;
    grid-template-columns: 1fr 1fr;
    column-gap: 16px;
    align-items: start;
  }
}
