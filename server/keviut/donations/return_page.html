<!doctype html>
<html lang="he" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>חזרה לקביעות</title>
    <style>
      body {
        margin: 0;
        padding: 25vh 24px 0;
        font: 17px/1.5 system-ui, sans-serif;
        text-align: center;
        color: #14292a;
        background: #eef4f2;
      }
      a {
        display: inline-block;
        margin-top: 12px;
        padding: 12px 40px;
        border-radius: 12px;
        font-weight: bold;
        text-decoration: none;
        color: #ffffff;
        background: #0b6e67;
      }
      @media (prefers-color-scheme: dark) {
        body {
          color: #e8f1ee;
          background: #0c1616;
        }
        a {
          color: #06201e;
          background: #5cc9bc;
        }
      }
    </style>
  </head>
  <body>
    <main>
      <h1>חוזרים לקביעות</h1>
      <p>מצב התרומה מוצג באפליקציה. אם היא לא נפתחה, לחצו על הכפתור או סגרו את החלון.</p>
      <a href="keviut://donation">חזרה לאפליקציה</a>
    </main>
    <script>
      location.href = document.querySelector('a').href;
    </script>
  </body>
</html>
