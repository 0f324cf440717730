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
            /*
             * A phone keeps the layout of a covered screen. React Navigation's web stack sets `display: none`, under
             * which FlashList measures every cell as 0 px high and mounts all of them.
             */
            [aria-hidden='true'][style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
