.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px 48px;
  padding: clamp(16px, 3vw, 24px);
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--panel);
}
.card > header {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  justify-content: space-between;
  gap: 8px 24px;
}
.card hgroup {
  flex: 1 1 20rem;
}
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 24px;
}
.record {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}
.record .figure {
  display: block;
  font-size: 2.25rem;
  line-height: 1.1;
}
.chip {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--raised);
  font-size: 0.875rem;
}
.record .chip {
  font-weight: 600;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}
.totals,
.statistics {
  display: grid;
  gap: 16px;
}
.totals {
  grid-template-columns: repeat(4, auto);
  max-width: 32rem;
}
.totals > div {
  display: flex;
  flex-direction: column-reverse;
}
.totals dd {
  font-size: 1.625rem;
  line-height: 1.2;
}
.statistics > div {
  display: grid;
  grid-template-columns: 1fr auto;
  align-content: start;
  column-gap: 16px;
}
.statistics dt {
  color: var(--ink);
}
.statistics .figure {
  grid-area: 1 / 2 / 3;
  align-self: center;
  font-size: 1.375rem;
}

.chart {
  display: block;
  width: calc(100% - 56px);
  height: 200px;
  margin: 24px 0 28px 56px;
  overflow: visible;
}
.chart text {
  fill: var(--inkSoft);
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}
.chart .band {
  fill: var(--raised);
  opacity: 0.6;
}
.chart .grid {
  stroke: var(--hairline);
}
.chart .pace {
  fill: var(--panel);
  stroke: var(--brandInk);
  stroke-width: 2;
}
.chart .winter {
  stroke-dasharray: 2 5;
  opacity: 0.7;
}
.chart .personal-best {
  fill: var(--brandInk);
}
figcaption {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
}

details {
  border-bottom: 1px solid var(--hairline);
}
summary,
details li {
  display: flex;
  align-items: center;
  gap: 8px;
}
summary {
  flex-wrap: wrap;
  min-height: 48px;
  cursor: pointer;
  white-space: nowrap;
}
summary::-webkit-details-marker {
  display: none;
}
summary::before {
  content: '';
  flex: none;
  margin: 0 4px 0 2px;
  padding: 3px;
  border: solid var(--inkSoft);
  border-width: 0 2px 2px 0;
  rotate: -45deg;
}
details[open] summary::before {
  rotate: 45deg;
}
summary .count,
details time {
  margin-right: auto;
}
details li {
  padding: 0 0 12px 22px;
  font-size: 0.875rem;
}

@media (min-width: 52rem) {
  .card {
    grid-template-columns: minmax(0, 1fr) 20rem;
  }
  .record {
    flex-direction: row-reverse;
    text-align: right;
  }
  .statistics {
    grid-template-columns: repeat(3, 1fr);
  }
  .statistics > div {
    display: block;
  }
}
