"""Page images in, a validated result out. Imports no database, HTTP or task code."""
