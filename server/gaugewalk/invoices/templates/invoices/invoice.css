@page {
  size: A4;
  margin: 20mm 18mm 22mm;
  font-size: 8pt;
  color: #66666f;

  @bottom-left {
    content: string(invoice-number);
    direction: ltr;
  }

  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    direction: ltr;
  }
}

html {
  font:
    10pt/1.45 Inter,
    'Noto Sans',
    'Noto Sans Arabic',
    sans-serif;
  color: #27272a;
  overflow-wrap: anywhere;
  --start: left;
  --end: right;
}

html[dir='rtl'] {
  --start: right;
  --end: left;
}

body,
h1,
p {
  margin: 0;
}

h1 {
  font-size: 22pt;
  font-weight: 800;
  line-height: 1.15;
  string-set: invoice-number content();
}

.issuer {
  margin-bottom: 1.5mm;
  font-size: 16pt;
  font-weight: 800;
  line-height: 1.2;
}

table {
  width: 100%;
  border-spacing: 0;
}

td,
th {
  padding: 0;
  text-align: var(--start);
  vertical-align: top;
}

.end {
  text-align: var(--end);
}

.figure {
  direction: ltr;
  white-space: nowrap;
}

.muted {
  color: #66666f;
}

.strong {
  font-weight: 600;
}

p:empty {
  height: 1lh;
}

.label {
  font-size: 8.5pt;
  font-weight: 600;
  color: #66666f;
}

* + p.label {
  margin-top: 2.5mm;
}

.heading {
  table-layout: fixed;
}

.parties {
  margin-top: 11mm;
  border-radius: 4mm;
  background: #f5f6f8;
  table-layout: fixed;
}

.parties td {
  padding: 5mm;
}

.parties .times {
  width: 32mm;
}

.lines {
  margin-top: 10mm;
}

.lines tr {
  break-inside: avoid;
}

.lines th {
  padding: 0 3mm 2.5mm;
  border-bottom: 1.2pt solid #27272a;
  white-space: nowrap;
}

.lines td {
  padding: 3.2mm 3mm;
  border-bottom: 0.5pt solid #dcdde1;
}

.lines .description {
  width: 50%;
}

.totals {
  margin: 4mm 0 0 50%;
  break-inside: avoid;
  break-before: avoid;
}

html[dir='rtl'] .totals {
  margin: 4mm 50% 0 0;
}

.totals td {
  padding: 1mm 3mm 2.5mm;
}

.total {
  border-radius: 3mm;
  background: #dbee69;
  font-size: 13pt;
  font-weight: 800;
  color: #18181b;
}

.total td {
  padding: 3.5mm 3mm;
}

.note {
  margin-top: 12mm;
  text-align: var(--start);
  break-inside: avoid;
}
