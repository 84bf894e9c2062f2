{% load bidi %}<!doctype html>
<html lang="{{ language }}" dir="{{ is_right_to_left|yesno:'rtl,ltr' }}">
  <head>
    <meta charset="utf-8" />
    <title>{{ labels.invoice }} {{ invoice.number }}</title>
    <meta name="author" content="{{ organization.name }}" />
    <style>
      {% include "invoices/invoice.css" %}
    </style>
  </head>
  <body>
    <table class="heading">
      <tr>
        <td>
          <div class="issuer">{{ organization.name|render_paragraphs }}</div>
          <div class="muted">{{ organization.address|render_paragraphs }}</div>
        </td>
        <td class="end">
          <p class="label">{{ labels.invoice }}</p>
          <h1 dir="ltr">{{ invoice.number }}</h1>
          <p class="label">{{ labels.issued }}</p>
          <p dir="ltr">{{ issue_date }}</p>
        </td>
      </tr>
    </table>

    <table class="parties">
      <tr>
        {% if invoice.bill_to %}
        <td>
          <p class="label">{{ labels.bill_to }}</p>
          {{ invoice.bill_to|render_paragraphs }}
        </td>
        {% endif %}
        <td>
          <p class="label">{{ labels.work_order }}</p>
          <div class="strong">{{ work_order.title|render_paragraphs }}</div>
          <p dir="ltr">{{ work_order.reference }}</p>
          {{ work_order.device.name|render_paragraphs }}
        </td>
        <td class="times">
          <p class="label">{{ labels.started }}</p>
          <p dir="ltr">{{ start_time }}</p>
          <p class="label">{{ labels.completed }}</p>
          <p dir="ltr">{{ completion_time }}</p>
        </td>
      </tr>
    </table>

    <table class="lines">
      <thead>
        <tr>
          <th class="label description">{{ labels.description }}</th>
          <th class="label end">{{ labels.quantity }}</th>
          <th class="label end">{{ labels.price }}</th>
          <th class="label end">{{ labels.amount }}</th>
        </tr>
      </thead>
      <tbody>
        {% for line in lines %}
        <tr>
          <td class="description">{{ line.description|render_paragraphs }}</td>
          <td class="end">{{ line.quantity|render_paragraphs }}</td>
          <td class="end figure">{{ line.price }}</td>
          <td class="end figure strong">{{ line.amount }}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>

    <section class="totals">
      <table>
        <tr>
          <td class="muted">{{ labels.subtotal }}</td>
          <td class="end figure">{{ subtotal }}</td>
        </tr>
        {% if invoice.tax_rate %}
        <tr>
          <td class="muted">{{ labels.tax }} {{ tax_rate }}%</td>
          <td class="end figure">{{ tax_amount }}</td>
        </tr>
        {% endif %}
      </table>
      <table class="total">
        <tr>
          <td>{{ labels.total }}</td>
          <td class="end figure">{{ invoice.currency }} {{ total }}</td>
        </tr>
      </table>
    </section>

    {% if invoice.note %}
    <section class="note">
      <p class="label">{{ labels.note }}</p>
      {{ invoice.note|render_paragraphs }}
    </section>
    {% endif %}
  </body>
</html>
