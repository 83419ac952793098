<!doctype html>
<html lang="en">
  <head>
    <title>Instagram</title>
    <meta
      property="og:description"
      content='2,488 likes, 31 comments - maya.wanders on May 2, 2026: "slow mornings are the best mornings ☕️
#goodmorning #weekend".'
    />
  </head>
</html>
