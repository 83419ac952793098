<!doctype html>
<html lang="en">
  <body>
    <script id="__UNIVERSAL_DATA_FOR_REHYDRATION__" type="application/json">
      {
        "__DEFAULT_SCOPE__": {
          "webapp.video-detail": {
            "statusCode": 0,
            "itemInfo": {
              "itemStruct": {
                "desc": "Where to eat in Porto 📍 Casa Guedes 📍 Café Santiago 📍 Cervejaria Gazela #porto #foodtok",
                "stickersOnItem": []
              }
            }
          }
        }
      }
    </script>
  </body>
</html>
