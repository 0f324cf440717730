<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="dark" />
        <link rel="icon" href="data:," />
        <title>Knipsfest preview</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
                background: #1a1a2e;
            }
            #root {
                display: flex;
            }
            /* A phone draws no permanent scroll bar, and no focus ring around a text field. */
            * {
                scrollbar-width: none;
                -webkit-tap-highlight-color: transparent;
            }
            /* React Native's default. */
            svg {
                flex-shrink: 0;
            }
            input,
            textarea {
                outline: none;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
