from moggy.main import main

main()
