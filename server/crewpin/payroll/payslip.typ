// The layout of a payslip. payslip.py passes every value as formatted text, which Typst never reads as markup.
#let payslip = json(bytes(sys.inputs.payslip))

#let accent-color = rgb("#2563EB")
#let tint-color = rgb("#EFF6FF")
#let border-color = rgb("#E5E7EB")
#let caption = text.with(size: 8.5pt, fill: rgb("#4B5563"))
#let semibold = text.with(weight: "semibold")
// Unicode's first-strong isolate keeps right-to-left text from reordering the text around it.
#let isolate(value) = "\u{2068}" + value + "\u{2069}"

#set document(title: "Payslip, " + payslip.date_range, author: payslip.agency_name)
// For a script that none of these fonts has, Typst picks another installed font.
#set text(font: ("Inter", "Noto Sans Arabic", "Noto Sans Hebrew", "Noto Sans CJK SC"))
#set text(size: 9.5pt, fill: rgb("#111827"))
// A word that is wider than its column may break anywhere.
#show regex("[[:graph:]]{35,}"): word => word.text.clusters().join(sym.zws)
#set page(
  paper: "a4",
  margin: (x: 54pt, top: 54pt, bottom: 72pt),
  footer: context align(center, caption[
    All amounts are before tax and other deductions. Page #counter(page).display().
  ]),
)

#stack(
  spacing: 14pt,
  semibold(size: 12pt, fill: accent-color, isolate(payslip.agency_name)),
  semibold(size: 22pt, isolate(payslip.user_name)),
  [Payslip for #payslip.date_range #if payslip.payroll_id != none [· Payroll ID #isolate(payslip.payroll_id)]],
)

#block(fill: tint-color, radius: 8pt, inset: 16pt, above: 22pt, below: 18pt, grid(
  columns: (40%, 26%, 34%),
  ..(
    ("Gross pay, before tax", payslip.gross_pay),
    ("Hours", payslip.hours),
    ("Paid on", payslip.paid_on),
  ).map(((title, value)) => stack(spacing: 9pt, caption(title), semibold(size: 15pt, value))),
))

#set table.cell(breakable: false)
#table(
  columns: (auto, 1fr, auto, auto, auto),
  align: (left, left, right, right, right),
  inset: (x, _) => (left: if x == 0 { 0pt } else { 20pt }, right: 0pt, y: 11pt),
  stroke: (_, y) => if y > 0 { (top: 0.5pt + border-color) },
  table.header(..("Date", "Work", "Hours", "Rate", "Amount").map(caption)),
  ..for line in payslip.lines {
    let detail = if line.reason == none { line.times } else [Adjustment: #isolate(line.reason)]
    let work = [#semibold[#isolate(line.event_name) · #isolate(line.role)] \ #caption(detail)]
    (line.date, work, line.hours, line.rate, line.amount)
  },
  ..("Total", "", payslip.hours, "", payslip.gross_pay).map(semibold),
)
