<!doctype html>
<html lang="en">
  <head>
    <title>Instagram</title>
    <meta
      property="og:description"
      content='2,488 likes, 31 comments - maya.wanders on May 2, 2026: "48 hours in Porto: the stops I would do again ✨
📍 Livraria Lello
📍 Café Majestic
📍 Capela Incomum
📍 Tasquinha da Avó Zita
We ended up near conga, too full to go in.
#porto #portugal #citybreak".'
    />
  </head>
</html>
