<!doctype html>
<html lang="he" dir="rtl">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
{% if unit %}
<title>{{ title }} · קביעות</title>
<meta property="og:title" content="{{ title }} · {{ unit.book.title_he }}">
<meta property="og:description" content="{{ unit.book.description_he }}">
<meta property="og:site_name" content="קביעות – לימוד תורה יומי">
{% else %}
<title>השיעור לא נמצא · קביעות</title>
{% endif %}
<style>
  :root {
    --background: #eef4f2; --surface: #fff; --border: #d5e2de; --text: #14292a;
    --text-secondary: #526666; --primary: #0b6e67; --on-primary: #fff; --primary-container: #0a4f4a;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0c1616; --surface: #162423; --border: #263c3a; --text: #e8f1ee;
      --text-secondary: #9db4b0; --primary: #5cc9bc; --on-primary: #06201e; --primary-container: #12403c;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-items: center; min-height: 100dvh; padding: 16px;
    background: var(--background); color: var(--text); text-align: center; overflow-wrap: anywhere;
    font: 1rem/1.4 Assistant, system-ui, sans-serif;
  }
  main {
    width: 100%; max-width: 400px; overflow: hidden;
    border: 1px solid var(--border); border-radius: 24px; background: var(--surface);
  }
  header { padding: 24px; background: var(--primary-container); color: #c8dad3; }
  header strong, h1 { font: bold 2rem/1.25 'Frank Ruhl Libre', serif; }
  header strong { display: block; color: #f3dfae; }
  section { display: grid; gap: 12px; padding: 28px 24px; }
  p { color: var(--text-secondary); }
  .book { color: var(--primary); font-weight: bold; }
  a {
    margin-block: 12px 4px; padding: 14px; border-radius: 12px;
    background: var(--primary); color: var(--on-primary); font-weight: bold; text-decoration: none;
  }
  a:active { opacity: 0.8; }
  small { color: var(--text-secondary); font-size: 0.875rem; }
</style>
</head>
<body>
<main>
  <header><strong>קביעות</strong>לימוד תורה יומי</header>
  <section>
    {% if unit %}
    <p class="book">{{ unit.book.title_he }}</p>
    <h1>{{ title }}</h1>
    <p>{{ unit.book.description_he }}</p>
    <a href="keviut://learn/{{ unit.key | urlencode }}">פתיחת השיעור באפליקציה</a>
    {% else %}
    <h1>השיעור לא נמצא</h1>
    <p>ייתכן שהקישור הועתק רק בחלקו. אפשר לחפש את השיעור בספרייה שבאפליקציה.</p>
    <a href="keviut://">פתיחת האפליקציה</a>
    {% endif %}
    <small>עוד אין לכם את האפליקציה? חפשו ״קביעות״ בחנות האפליקציות. הלימוד בחינם ובלי פרסומות.</small>
  </section>
</main>
</body>
</html>
