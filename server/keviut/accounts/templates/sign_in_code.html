<!doctype html>
<html lang="he" dir="rtl">
  <body style="margin: 0; padding: 24px; background: #eef4f2">
    <div dir="rtl" style="max-width: 420px; margin: auto; padding: 24px; border-radius: 16px; background: #ffffff; color: #14292a; font: 16px/1.5 Arial, sans-serif; text-align: center">
      <h1 style="margin: 0; color: #0b6e67; font-size: 24px">קביעות</h1>
      <p>קוד הכניסה שלכם:</p>
      <p dir="ltr" style="font-size: 32px; font-weight: bold; letter-spacing: 6px">{{ code }}</p>
      <p>הקוד תקף ל־{{ lifetime_minutes }} דקות ולשימוש אחד. אל תמסרו אותו לאיש.</p>
      <p style="color: #526666; font-size: 14px">אם לא ביקשתם קוד, אפשר להתעלם מההודעה.</p>
    </div>
  </body>
</html>
