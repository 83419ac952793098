<!doctype html>
<html lang="en">
  <head>
    <title>Instagram</title>
    <meta
      property="og:description"
      content='2,488 likes, 31 comments - noa.tlv on May 2, 2026: "שישי מושלם בתל אביב 🌞
1. קפה לוינסקי 41
2. שוק הכרמל
3. אבו חסן
4. החומוס של סבתא רינה
#תלאביב".'
    />
  </head>
</html>
