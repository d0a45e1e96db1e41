<!doctype html>
<!-- Under `npm run dev` the phone's Metro serves the watch too, on a second port. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Onemat</title>
    <style>
      html,
      body,
      #root {
        background: #000;
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script
      src="/dev/watch/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&transform.reactCompiler=true&unstable_transformProfile=hermes-stable"
      defer
    ></script>
  </body>
</html>
