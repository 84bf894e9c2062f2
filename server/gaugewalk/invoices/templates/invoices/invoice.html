<!doctype html>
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
          <h2>{{ organization.name }}</h2>
          <p class="muted multiline">{{ organization.address }}</p>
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
          <p class="multiline">{{ invoice.bill_to }}</p>
        </td>
        {% endif %}
        <td>
          <p class="label">{{ labels.work_order }}</p>
          <p class="strong">{{ work_order.title }}</p>
          <p>{{ work_order.reference }}{% if work_order.device %} · {{ work_order.device.name }}{% endif %}</p>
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
          <td class="description">{{ line.description }}</td>
          <td class="end">{{ line.quantity }} <span class="muted">{{ line.unit }}</span></td>
          <td class="end figure">{{ line.price }}</td>
          <td class="end figure strong">{{ line.amount }}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>

    <table class="totals">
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
      <tr class="total">
        <td>{{ labels.total }}</td>
        <td class="end figure">{{ invoice.currency }} {{ total }}</td>
      </tr>
    </table>

    {% if invoice.note %}
    <section class="note">
      <p class="label">{{ labels.note }}</p>
      <p class="multiline">{{ invoice.note }}</p>
    </section>
    {% endif %}
  </body>
</html>
