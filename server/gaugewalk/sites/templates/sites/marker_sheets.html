<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <title>Gaugewalk</title>
    <style>
      /* The width of A4 and the height of US Letter: neither paper makes the printer shrink the page. */
      @page { size: 210mm 279mm; margin: 16mm 20mm; }
      body { margin: 0; font-family: "Noto Sans", "Noto Sans Arabic", sans-serif; color: #18181b; }
      section { break-after: page; text-align: center; }
      section:last-child { break-after: auto; }
      h1 { margin: 0; font-size: 28pt; line-height: 14mm; }
      h2 { margin: 0 0 3mm; height: 16mm; overflow: hidden; font-size: 15pt; font-weight: 400; line-height: 8mm; }
      img { display: block; width: {{ width_mm }}mm; height: {{ width_mm }}mm; }
      p { margin: 7mm 0 0; font-size: 13pt; font-weight: 700; }
      small { display: block; margin-top: 3mm; font-size: 9pt; color: #52525b; }
    </style>
  </head>
  <body>
    {% for sheet in sheets %}
    <section>
      <h1>{{ sheet.title }}</h1>
      <h2>{{ sheet.device_name }}</h2>
      <img src="data:image/png;base64,{{ sheet.image }}" alt="" />
      <p>{{ purpose }}</p>
      <small>{{ instructions }}</small>
    </section>
    {% endfor %}
  </body>
</html>
