<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ mail.subject }}</title>
  </head>
  {#- Mail clients drop stylesheets, so the styles are inline and the layout is a table. #}
  <body style="margin: 0; padding: 32px 16px; background: #f9fafb">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0"
      style="width: 100%; max-width: 520px; table-layout: fixed; overflow-wrap: anywhere; color: #111827;
        font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
      <tr>
        <td style="padding: 20px 28px; border-radius: 16px 16px 0 0; background: #2563eb; color: #ffffff;
          font-size: 22px; font-weight: 700">Crewpin</td>
      </tr>
      <tr>
        <td style="padding: 28px; border: 1px solid #e5e7eb; border-top: 0; border-radius: 0 0 16px 16px;
          background: #ffffff">
          <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 28px">{{ mail.subject }}</h1>
          <p style="margin: 0 0 16px">Hello {{ user_name }},</p>
          {%- for paragraph in mail.paragraphs %}
          <p style="margin: 0 0 16px">{{ paragraph }}</p>
          {%- endfor %}
          {%- if mail.button_url %}
          <a href="{{ mail.button_url }}"
            style="display: block; margin: 24px 0; padding: 14px; border-radius: 12px; background: #2563eb;
              color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ mail.button_label }}</a>
          {%- endif %}
          <p style="margin: 0; color: #6b7280; font-size: 14px; line-height: 20px">{{ mail.footnote }}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px; color: #6b7280; font-size: 12px; text-align: center">
          Sent by {{ agency_name }} with Crewpin
        </td>
      </tr>
    </table>
  </body>
</html>
