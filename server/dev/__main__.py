"""Dev entry point: `python -m dev`."""

if __name__ == "__main__":
    # The process that reads an imported file runs this module too, and needs none of the app.
    from dev.server import main

    main()
